from notifications.tests.factories import NotificationFactory
from tests.support import count_queries


def get_unread_count(client):
    return client.get("/api/notifications/unread-count").json()["count"]


def test_list_holds_only_own_notifications_newest_first(crew, crew_client, captain):
    older, newer = NotificationFactory.create_batch(2, user=crew)
    NotificationFactory(user=captain)

    results = crew_client.get("/api/notifications").json()["results"]

    assert [row["id"] for row in results] == [str(newer.id), str(older.id)]


def test_list_row_equals_the_record(crew, crew_client):
    notification = NotificationFactory(user=crew)

    [row] = crew_client.get("/api/notifications").json()["results"]

    assert row == crew_client.get(f"/api/notifications/{notification.id}").json()


def test_text_follows_a_change_of_language(crew, crew_client):
    NotificationFactory(user=crew)
    crew.language = "de"
    crew.save()

    [row] = crew_client.get("/api/notifications").json()["results"]

    assert row["body"] == "Kein aktueller Bunkerstand für Rijnstroom."
    assert (row["type"], row["target"]) == ("bunker_reminder", "vessel_bunker")


def test_list_filters_on_unread(crew, crew_client):
    NotificationFactory(user=crew, read=True)
    unread = NotificationFactory(user=crew)

    results = crew_client.get("/api/notifications?read=false").json()["results"]

    assert [row["id"] for row in results] == [str(unread.id)]


def test_mark_read_lowers_the_unread_count(crew, crew_client):
    notification, _ = NotificationFactory.create_batch(2, user=crew)

    response = crew_client.patch(f"/api/notifications/{notification.id}", {"read": True})

    assert (response.json()["read"], get_unread_count(crew_client)) == (True, 1)


def test_notification_can_be_marked_unread_again(crew, crew_client):
    notification = NotificationFactory(user=crew, read=True)

    crew_client.patch(f"/api/notifications/{notification.id}", {"read": False})

    assert get_unread_count(crew_client) == 1


def test_mark_all_read_leaves_other_users_alone(crew, crew_client, captain, captain_client):
    NotificationFactory.create_batch(2, user=crew)
    NotificationFactory(user=captain)

    crew_client.post("/api/notifications/mark-all-read")

    assert (get_unread_count(crew_client), get_unread_count(captain_client)) == (0, 1)


def test_list_query_count_is_constant(crew, crew_client):
    NotificationFactory(user=crew)
    expected_count = count_queries(crew_client, "/api/notifications")
    NotificationFactory.create_batch(10, user=crew)

    assert count_queries(crew_client, "/api/notifications") == expected_count
